// The command that "firebase emulators:exec" runs once the emulators are ready. It exits when the
// launcher's end of stdin closes, so the emulators shut down cleanly even if the launcher is killed.
const { EMULATORS_READY_FILE, FIREBASE_EMULATOR_HUB } = process.env;

require('node:fs').writeFileSync(EMULATORS_READY_FILE, FIREBASE_EMULATOR_HUB);
process.stdin.resume();
