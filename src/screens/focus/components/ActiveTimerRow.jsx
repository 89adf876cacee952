const ActiveTimerRow = () => null;

export default ActiveTimerRow;
