import type { TaxFacts } from '../../domain/tax/context';
import type { YearFigures } from '../../types/yearFigures';
import { figuresOfYear, taxPositionIn } from '../books/taxes';
import { type Span, spanOf } from './periods';
import { type BuildReport, type ReportBody, type ReportSource, titleOf } from './source';

export interface SpanSource extends ReportSource {
  span: Span;
  /** The tax engine's lines for the year. A closed year's are its snapshot. */
  figures: YearFigures;
  facts: TaxFacts;
}

/** A report on a fiscal year or one of its months. */
export const spanReport =
  (bodyOf: (source: SpanSource) => ReportBody | Promise<ReportBody>): BuildReport =>
  async (source) => {
    const { repo, profile, request, t } = source;
    const span = spanOf(profile, request.period, t);
    const position = await taxPositionIn(repo);
    const figures = figuresOfYear(position, span.year.id);
    const body = await bodyOf({ ...source, span, figures, facts: position.facts });
    return {
      warnings: [],
      footnotes: [],
      ...body,
      title: titleOf(source),
      issuer: profile.company,
      period: span.text,
      ruleVersion: figures.ruleVersion,
      nameParts: [
        profile.company.name,
        request.report,
        body.authorities ? (request.authority ?? '') : '',
        request.period,
      ],
    };
  };
