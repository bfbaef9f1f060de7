export const routeFiles = require.context("../../app", true, /\.tsx$/);
