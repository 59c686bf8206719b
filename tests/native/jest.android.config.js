module.exports = require('./support/project')('android');
