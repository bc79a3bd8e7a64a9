import { account } from './account';
import { attendance } from './attendance';
import { browser } from './browser';
import { certificates } from './certificates';
import { common } from './common';
import { family } from './family';
import { files } from './files';
import { followUp } from './follow-up';
import { hub } from './hub';
import { privacy } from './privacy';
import { projects } from './projects';
import { reports } from './reports';
import { roster } from './roster';
import { staff } from './staff';
import { sync } from './sync';
import { term } from './term';

export const bundle = {
  account,
  attendance,
  browser,
  certificates,
  common,
  family,
  files,
  followUp,
  hub,
  privacy,
  projects,
  reports,
  roster,
  staff,
  sync,
  term,
};
