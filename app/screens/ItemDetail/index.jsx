export { default } from "../../../components/detail/ItemDetailScreen";
