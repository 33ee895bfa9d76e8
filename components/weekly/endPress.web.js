const stop = (event) => event.stopPropagation();

// A browser follows a mouse drag with a click.
export const endPress = () => {
  window.addEventListener("click", stop, true);
  setTimeout(() => window.removeEventListener("click", stop, true));
};
