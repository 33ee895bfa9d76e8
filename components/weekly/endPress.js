/** Keeps a drag from pressing the control that it began on. Phones do that by themselves. */
export const endPress = () => {};
