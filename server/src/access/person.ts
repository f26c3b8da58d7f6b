/** SQL for the Person with this id. It is null once their account is deleted. */
export function personWithId(id: string): string {
  return `(SELECT json_build_object('id', person.id, 'displayName', person.display_name)
    FROM users person WHERE person.id = ${id})`;
}
