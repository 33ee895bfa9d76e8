export default {
  unreachable: "Store unreachable, try again",
};
