export type FeedbackServices = object;

export function createFeedbackServices(
  _dependencies: object,
): FeedbackServices {
  return {};
}
