// Icons are a large part of the rendered tree, and no test reads their paths.
module.exports = {__esModule: true, default: 'Icon'};
