import { exitIfPortIsTaken, liveAndDieTogether, startExpo } from "./processes";
import { TEST_LOGINS } from "./sample/people";
import { APP_PORT } from "./settings";

await exitIfPortIsTaken(APP_PORT, "DEV_APP_PORT");

console.log(`
Lotbay, on the in-memory fake, is at http://localhost:${APP_PORT}

${TEST_LOGINS}

The bar under the app shows the mailed code, and switches latency and offline.
`);
liveAndDieTogether(startExpo("fake"));
