const HabitsSection = () => null;

export default HabitsSection;
