// The bundler runs a module only at its first use, which for a store is after it should have loaded.
import './aiStore';
import './commandLogStore';
import './connectionStore';
import './demoStore';
import './draftStore';
import './homeSettingsStore';
import './homeStore';
import './languageStore';
import './mapStore';
import './planStore';
import './restStore';
import './routineStores';
import './sampleStore';
import './suggestionStore';
import './weatherStore';

export { loadAppStores, loadHomeStores } from './scopes';
