// Replaces the Tailwind stylesheet, which only Metro compiles.
module.exports = {};
