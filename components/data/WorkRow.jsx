import Row from "../ui/Row";
import WorkProgress from "./WorkProgress";

/** A row that shows how far its work has got, under the name `working`. */
const WorkRow = ({ share, working, ...props }) => (
  <Row
    trailing={share ? <WorkProgress label={working} share={share} /> : null}
    {...props}
  />
);

export default WorkRow;
