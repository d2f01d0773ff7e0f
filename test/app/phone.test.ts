// One file, as loading the app takes longer than all of its tests.
import './suites/routes';
import './suites/starting';
import './suites/reopening';
import './suites/controls';
import './suites/files';
import './suites/alerts';
import './suites/links';
