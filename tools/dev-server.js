const { expo, publishSkia } = require('./expo');

publishSkia();
expo(['start', '--web', '--localhost', ...process.argv.slice(2)], { serves: true });
