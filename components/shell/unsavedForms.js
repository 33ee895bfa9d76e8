/** The ids of the open forms that hold unsaved typing. */
const unsavedForms = new Set();

export default unsavedForms;
