import { createLocalNotifier } from "../../../services/notifier/localNotifier";

// The app keeps this object, so a reset swaps what is behind it.
let current;
export const resetNotifier = () => {
  current = Object.assign(createLocalNotifier(), { openSettings: jest.fn() });
};

export default new Proxy(
  {},
  {
    get: (_, key) => current[key],
    set: (_, key, value) => Reflect.set(current, key, value),
  },
);
