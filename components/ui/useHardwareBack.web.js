// A browser's Back belongs to its history.
const useHardwareBack = () => {};

export default useHardwareBack;
