// The browser names itself. Setting the header would make every request need a preflight.
export const IDENTITY = {};
