module.exports = { ...require('../tailwind.config'), content: ['../src/**/*.js'] };
