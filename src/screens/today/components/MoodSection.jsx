const MoodSection = () => null;

export default MoodSection;
