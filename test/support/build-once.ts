export { buildServer as setup } from "../../server/build/build-server";
