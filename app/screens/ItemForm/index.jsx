export { default } from "../../../components/form/ItemFormScreen";
