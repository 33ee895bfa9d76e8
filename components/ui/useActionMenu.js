import { create } from "zustand";

/** The open menu, as `{ title, actions }`, or null. */
export const useOpenMenu = create(() => null);

export const closeMenu = () => useOpenMenu.setState(null, true);

const showMenu = (title, actions) =>
  useOpenMenu.setState({ title, actions }, true);

/** Gives `show(title, actions)`, where each action is `{ label, onPress, danger }`. */
const useActionMenu = () => showMenu;

export default useActionMenu;
