import {
  ActionButton,
  type ActionProps,
  FormOutcome,
  type Problem,
  ProblemNotice,
} from "@/design-system";

/** A form's last button, under what kept the form from being saved. */
export function SubmitButton({ problem, ...button }: ActionProps & { problem: Problem | null }) {
  return (
    <>
      {problem && (
        <FormOutcome>
          <ProblemNotice {...problem} />
        </FormOutcome>
      )}
      <ActionButton {...button} />
    </>
  );
}
