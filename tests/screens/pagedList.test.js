import { act } from "@testing-library/react-native";
import { launch, openTab, screen, see, type, wait } from "../support/app";
import { seed } from "../support/data";

test("a row's layout that arrives after its list has shrunk is dropped", async () => {
  await seed(
    ...["Lamp", "Kettle", "Boots"].map((title) => ({
      title,
      state: "skipped",
    })),
  );
  await launch();
  await openTab("History");
  const rows = screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      type === "View" && props.onLayout && props.style?.position === "absolute",
  );
  expect(rows.length).toBeGreaterThan(2);
  const report = rows.map(({ props }) => props.onLayout);

  await type(/^Search/, "Lamp");
  await wait();
  const layout = { width: 390, height: 100 };
  act(() =>
    report.forEach((onLayout) => onLayout({ nativeEvent: { layout } })),
  );
  see("Lamp");
});
