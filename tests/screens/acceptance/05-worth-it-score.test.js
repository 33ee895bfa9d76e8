import { addItem, choose, launch, screen, see, tap } from "../../support/app";
import { seed } from "../../support/data";

test("5. weekly, owns an alternative, affordable and not at full price scores 50", async () => {
  await seed();
  await launch();
  await addItem("Canvas trainers", "45");

  for (const answer of ["Weekly", "Yes", "Yes", "No"]) await choose(answer);
  expect(screen.getByTestId("worth-it-score")).toHaveTextContent("50");

  await tap("Done");
  expect(screen).toHavePathname("/");
  see("Worth-it 50");
});
