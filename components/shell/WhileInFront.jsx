// A phone keeps the layout of a screen that is behind another.
const WhileInFront = ({ children }) => children;

export default WhileInFront;
