const DosesSection = () => null;

export default DosesSection;
