const WelcomeBackCard = () => null;

export default WelcomeBackCard;
