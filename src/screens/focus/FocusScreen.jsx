const FocusScreen = () => null;

export default FocusScreen;
