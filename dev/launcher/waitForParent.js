// The command that "firebase emulators:exec" runs once the emulators are ready. It exits when the
// launcher's end of stdin closes, so the emulators shut down cleanly even if the launcher is killed.
require('node:fs').writeFileSync(process.env.EMULATORS_READY_FILE, '');
process.stdin.resume();
