import type { Section, Topic } from "@/services/insights/model";
import type { Range } from "@/services/insights/periods";
import { say } from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";

/** What a template adds to the sections that any tracker gets. */
export interface TemplateRules {
  /** Its tabs, in order. */
  topics: Topic[];
  firstRange: Range;
  /** The tab for each kind's fields. Kinds that the user adds go under More. */
  topicOfKind: Record<string, Topic>;
  /** Subjects, as `kind.fieldKey`, whose generic section would repeat or muddle its own. */
  replaces: string[];
  sections(scope: Scope): Promise<Section[]>;
}

/** A section that stays when it has nothing to draw, to say what it needs. */
export const standing = (section: Section, needs = say("needs.inRange")): Section =>
  section.chart ? section : { ...section, note: needs };
