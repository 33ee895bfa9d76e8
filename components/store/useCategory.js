import useOverview from "./useOverview";

const useCategory = (id) =>
  useOverview("categories").find((category) => category.id === id);

export default useCategory;
