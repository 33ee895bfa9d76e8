import { useState } from "react";
import { dropIndex } from "./dropIndex";
import { moveList } from "../../services/commands/lists";
import { waitLength } from "../../services/wording/format";
import { t } from "../../utils/i18n";
import { attempt } from "../store/notices";
import useOverview from "../store/useOverview";
import Icon from "../ui/Icon";
import { announce } from "../ui/platform";
import Row from "../ui/Row";
import Section from "../ui/Section";
import useActionMenu from "../ui/useActionMenu";
import Draggable from "./Draggable";

const describe = ({ name, cooldownMinutes, isDefault }) => {
  const wait = waitLength(cooldownMinutes);
  return {
    label: name,
    detail: isDefault ? t("pro.lists.defaultWait", { wait }) : wait,
  };
};

/** Each list's menu repeats what dragging does, for screen readers and keyboards. */
const ListRows = ({ onEdit, onDelete }) => {
  const lists = useOverview("lists");
  const pro = useOverview("pro");
  const showMenu = useActionMenu();
  const [heights, setHeights] = useState({});

  const move = async ({ id, name }, to) => {
    if (!(await attempt(moveList({ id, to })))) return;
    announce(
      t("pro.lists.moved", { name, position: to + 1, total: lists.length }),
    );
  };

  const offerActions = (list, index) =>
    showMenu(
      list.name,
      [
        { label: t("common.edit"), onPress: () => onEdit(list) },
        index > 0 && {
          label: t("pro.lists.moveUp"),
          onPress: () => move(list, index - 1),
        },
        index < lists.length - 1 && {
          label: t("pro.lists.moveDown"),
          onPress: () => move(list, index + 1),
        },
        !list.isDefault && {
          label: t("common.delete"),
          danger: true,
          onPress: () => onDelete(list),
        },
      ].filter(Boolean),
    );

  const editableRow = (list, index) => (
    <Draggable
      key={list.id}
      testID={`list-${list.name}`}
      onLayout={({ nativeEvent: { layout } }) =>
        setHeights((known) => ({ ...known, [list.id]: layout.height }))
      }
      onDrop={(distance) =>
        move(
          list,
          dropIndex(
            lists.map(({ id }) => heights[id]),
            index,
            distance,
          ),
        )
      }
    >
      <Row
        {...describe(list)}
        trailing={<Icon name="ellipsis-horizontal" size={18} />}
        onPress={() => offerActions(list, index)}
      />
    </Draggable>
  );

  return (
    <Section>
      {lists.map((list, index) =>
        pro ? (
          editableRow(list, index)
        ) : (
          <Row key={list.id} {...describe(list)} />
        ),
      )}
    </Section>
  );
};

export default ListRows;
