import account from "./account.json";
import backup from "./backup.json";
import builder from "./builder.json";
import calendar from "./calendar.json";
import common from "./common.json";
import compare from "./compare.json";
import csv from "./csv.json";
import errors from "./errors.json";
import goals from "./goals.json";
import insights from "./insights.json";
import logging from "./logging.json";
import meFigures from "./meFigures.json";
import photos from "./photos.json";
import reminders from "./reminders.json";
import report from "./report.json";
import schedules from "./schedules.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import shell from "./shell.json";
import starters from "./starters.json";
import templates from "./templates.json";
import trash from "./trash.json";

export const en = {
  account,
  backup,
  builder,
  calendar,
  common,
  compare,
  csv,
  errors,
  goals,
  insights,
  logging,
  meFigures,
  photos,
  reminders,
  report,
  schedules,
  settings,
  sharing,
  shell,
  starters,
  templates,
  trash,
};
