import { configureGlobal } from "fast-check";

configureGlobal({ seed: 45, numRuns: 200 });
