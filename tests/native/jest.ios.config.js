module.exports = require('./support/project')('ios');
