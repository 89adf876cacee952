const QuarantineNotice = () => null;

export default QuarantineNotice;
