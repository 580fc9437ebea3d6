const DEFAULT_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** A test's `process.env` is a copy, so assigning its `TZ` has no effect on `Date`. */
function setProcessTimeZone(timeZone = DEFAULT_TIME_ZONE) {
  process.env.TZ = timeZone;
}

module.exports = { setProcessTimeZone };
