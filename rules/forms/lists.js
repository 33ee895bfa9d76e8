import { object } from "yup";
import { MAX_NAME_LENGTH } from "../categories";
import { nameField } from "./checks";
import { waitSchema } from "./wait";

export const listSchema = object({ name: nameField(MAX_NAME_LENGTH) }).concat(
  waitSchema,
);
