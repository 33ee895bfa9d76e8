/**
 * One form's save, and the way for slow results to follow it. Save never waits for a page or a
 * photo, so they go to the saved record once there is one, and to the form while it is open.
 */
const createSaving = () => {
  let saving = null;
  let isOpen = true;

  return {
    /** Call when the form appears. Gives the function to call when it goes. */
    open: () => {
      isOpen = true;
      return () => {
        isOpen = false;
      };
    },

    /** Runs `work`, unless an earlier save is under way or succeeded. It gives what it saved, or null. */
    save: (work) =>
      (saving ??= work().then((saved) => {
        if (!saved) saving = null;
        return saved;
      })),

    hasBegun: () => saving !== null,

    /** Calls `toRecord(saved)` and `toForm()`, whichever apply. Gives what `toForm` gave. */
    deliver: async ({ toRecord, toForm }) => {
      const saved = await saving;
      if (saved) await toRecord(saved);
      return isOpen ? toForm() : undefined;
    },
  };
};

export default createSaving;
