const { execSync } = require('node:child_process');

/** Builds the small catalog: the verified cards and the sample course. */
module.exports = function buildTestCatalog() {
  execSync('npm run --silent catalog:dev -- --output output/test-catalog', {
    env: { ...process.env, COURSE_DATA_DIR: 'output/no-course-data' },
  });
};
