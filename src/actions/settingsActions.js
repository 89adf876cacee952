export function updateSettings({ stores }, changes) {
  stores.settings.saveValues(changes);
}

/** Stores `energy` for today. */
export function setCurrentEnergy({ stores }, energy) {
  const { today } = stores.clock.readCurrentTime();
  stores.settings.saveValues({ currentEnergy: energy, energyDate: today });
}
