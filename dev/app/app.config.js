module.exports = require('tsx/cjs/api').require('../../app.config.ts', module.filename).default;
