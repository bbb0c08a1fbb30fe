import account from "./account.json";
import backup from "./backup.json";
import builder from "./builder.json";
import calendar from "./calendar.json";
import common from "./common.json";
import csv from "./csv.json";
import errors from "./errors.json";
import insights from "./insights.json";
import logging from "./logging.json";
import photos from "./photos.json";
import reminders from "./reminders.json";
import schedules from "./schedules.json";
import settings from "./settings.json";
import sharing from "./sharing.json";
import shell from "./shell.json";
import templates from "./templates.json";
import trash from "./trash.json";

export const es = {
  account,
  backup,
  builder,
  calendar,
  common,
  csv,
  errors,
  insights,
  logging,
  photos,
  reminders,
  schedules,
  settings,
  sharing,
  shell,
  templates,
  trash,
};
