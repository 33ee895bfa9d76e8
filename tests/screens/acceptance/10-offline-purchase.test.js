import { launch, see, seeNo, tap } from "../../support/app";
import { seed } from "../../support/data";
import { connection } from "../../support/doubles/netinfo";

test("10. buying yearly offline says that the store is unreachable and keeps the tier", async () => {
  connection.isConnected = false;
  await seed();
  await launch("/Settings");
  await tap("Upgrade to Pro");
  seeNo("Store unreachable, try again");

  await tap("Yearly");
  see("Store unreachable, try again");
  await tap("Close");
  see("Free plan");
});
