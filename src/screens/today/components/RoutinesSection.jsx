const RoutinesSection = () => null;

export default RoutinesSection;
