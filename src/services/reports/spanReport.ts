import { rulesOn } from '../../domain/rules/versions';
import { type Span, spanOf } from './periods';
import { type BuildReport, type ReportBody, type ReportSource, titleOf } from './source';

/** A report on a fiscal year or one of its months. */
export const spanReport =
  (bodyOf: (source: ReportSource, span: Span) => Promise<ReportBody>): BuildReport =>
  async (source) => {
    const { profile, request, t } = source;
    const span = spanOf(profile, request.period, t);
    const body = await bodyOf(source, span);
    return {
      warnings: [],
      footnotes: [],
      ...body,
      title: titleOf(source),
      issuer: profile.company,
      period: span.text,
      ruleVersion: rulesOn(profile.ruleVersions, span.year.endDate).version,
      nameParts: [
        profile.company.name,
        request.report,
        body.authorities ? (request.authority ?? '') : '',
        request.period,
      ],
    };
  };
