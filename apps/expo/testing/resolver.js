const resolve = require("react-native-reanimated/jest/resolver");
const isNeverUsed = require("../is-never-used");

/** Leaves out what Metro leaves out, so that a test fails if the app comes to need any of it. */
module.exports = (request, options) => {
  const file = resolve(request, options);
  return isNeverUsed(file) ? require.resolve("./empty") : file;
};
