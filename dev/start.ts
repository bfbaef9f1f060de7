import { prepareDevDatabase } from "./database";
import { exitIfPortIsTaken, liveAndDieTogether, startApi, startExpo } from "./processes";
import { TEST_LOGINS } from "./sample/people";
import { API_PORT, APP_PORT } from "./settings";

await exitIfPortIsTaken(API_PORT, "DEV_API_PORT");
await exitIfPortIsTaken(APP_PORT, "DEV_APP_PORT");
await prepareDevDatabase();

console.log(`
Lotbay is at http://localhost:${APP_PORT}

${TEST_LOGINS}

Each sign-in code is shown here as it is mailed.
Play the warehouse with: npm run dev:operator -- requests list
`);
liveAndDieTogether(startApi(), startExpo("live", { EXPO_PUBLIC_API_PORT: String(API_PORT) }));
