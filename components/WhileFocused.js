/** On phones a covered screen keeps its layout, and stays in view while the next one slides in. */
export const WhileFocused = ({ children }) => children
