const BackupHint = () => null;

export default BackupHint;
