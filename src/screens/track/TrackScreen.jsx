const TrackScreen = () => null;

export default TrackScreen;
