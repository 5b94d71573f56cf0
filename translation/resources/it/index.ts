import backup from './backup';
import billing from './billing';
import clock from './clock';
import common from './common';
import exportStrings from './export';
import log from './log';
import ltc from './ltc';
import projects from './projects';
import settings from './settings';
import slate from './slate';
import sync from './sync';
import voice from './voice';

export default {
  backup,
  billing,
  clock,
  common,
  export: exportStrings,
  log,
  ltc,
  projects,
  settings,
  slate,
  sync,
  voice,
};
