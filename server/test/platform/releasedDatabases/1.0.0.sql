-- Rows that release 1.0.0 wrote, from pg_dump. going_count already includes the RSVP.
alter table rsvps disable trigger update_going_count;
INSERT INTO public.users (id, display_name, birth_year, birth_month, email, phone, password_hash, is_admin, is_dependent, home_zip_code, time_zone, notify_new, notify_changes, digest, default_reminders, created_at, deleted_at, terms_accepted_at, two_step, needs_two_step_review, two_step_reset_id, two_step_reset_at, last_digest_date, unsubscribe_token) VALUES
	('3a4d6b63-3b8d-4668-9df3-bd4d62477b11', 'Ada Advisor', 1997, 1, '10c38632-0b8c-4470-886a-e6be9263b009@example.org', NULL, NULL, false, false, NULL, NULL, true, true, 'none', '{60}', '2027-03-01 18:00:00+00', NULL, NULL, false, false, NULL, NULL, NULL, 'd4deaadd-67db-4fed-830a-001bea7fb57b'),
	('8c0852ad-d390-473d-b449-95f6fc445290', 'Max Member', 2011, 1, '2df754c6-6bae-418b-b365-0d833a865d00@example.org', NULL, NULL, false, false, NULL, NULL, true, true, 'none', '{60}', '2027-03-01 18:00:00+00', NULL, NULL, false, false, NULL, NULL, NULL, '5094288c-ef4a-4298-9d77-432516368866');
INSERT INTO public.auth_sessions (id, user_id, authenticated_at, last_used_at, device_name) VALUES
	('8ecabaac-282a-4cf8-a594-ef77ead9205b', '3a4d6b63-3b8d-4668-9df3-bd4d62477b11', '2027-03-01 18:00:00+00', '2027-03-01 18:00:00+00', NULL),
	('f57726e8-6985-40da-9e67-8c9007502967', '8c0852ad-d390-473d-b449-95f6fc445290', '2027-03-01 18:00:00+00', '2027-03-01 18:00:00+00', NULL);
INSERT INTO public.calendars (id, name, organization, description, address, city, state, lat, lng, time_zone, meeting_schedule, visibility, version, created_at, taken_down_at) VALUES
	('4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Test Chapter', 'demolay', 'A chapter for tests.', '410 Alder St, Cedar Falls, IA', 'Cedar Falls', 'IA', 42.528, -92.445, 'America/Chicago', 'Tuesdays at 7', 'public', 1, '2027-03-01 18:00:00+00', NULL);
INSERT INTO public.events (id, calendar_id, title, type, all_day, start_date, start_time, end_date, end_time, time_zone, rrule, expanded_until, venue, description, visibility, poster_id, source, version, updated_at, updated_by, taken_down_at, poster_description, agenda_sessions, excluded_dates, series_id) VALUES
	('8d335e5b-a6a6-476c-a308-ba03a9e0e85b', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Stated Meeting', 'meeting', false, '2027-03-13', '08:00:00', '2027-03-13', '11:00:00', 'America/Chicago', 'FREQ=WEEKLY;COUNT=2', '2029-03-01', NULL, '', 'public', NULL, 'app', 1, '2027-03-01 18:00:00+00', '3a4d6b63-3b8d-4668-9df3-bd4d62477b11', NULL, '', NULL, '{}', NULL),
	('4aa64aa6-121c-46e5-bf0e-475a4693a708', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Pool Party', 'social', false, '2027-03-27', '08:00:00', '2027-03-27', '11:00:00', 'America/Chicago', NULL, '2029-03-01', NULL, '', 'members', NULL, 'app', 1, '2027-03-01 18:00:00+00', '3a4d6b63-3b8d-4668-9df3-bd4d62477b11', NULL, '', NULL, '{}', NULL);
INSERT INTO public.occurrences (id, event_id, calendar_id, recurrence_date, all_day, start_date, start_time, end_date, end_time, time_zone, starts_at, ends_at, is_cancelled, is_dropped, going_count, overrides, is_moved, rescheduled_from, rescheduled_from_date, rescheduled_from_time) VALUES
	('d86f8650-1ce8-4afc-b605-664d5f3d463b', '8d335e5b-a6a6-476c-a308-ba03a9e0e85b', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '2027-03-20', false, '2027-03-20', '08:00:00', '2027-03-20', '11:00:00', 'America/Chicago', '2027-03-20 13:00:00+00', '2027-03-20 16:00:00+00', false, false, 0, NULL, false, NULL, NULL, NULL),
	('be9b058b-6756-412c-9261-561b157678f1', '4aa64aa6-121c-46e5-bf0e-475a4693a708', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '2027-03-27', false, '2027-03-27', '08:00:00', '2027-03-27', '11:00:00', 'America/Chicago', '2027-03-27 13:00:00+00', '2027-03-27 16:00:00+00', false, false, 0, NULL, false, NULL, NULL, NULL),
	('0eaf257f-f441-4992-98c2-cc4135921c26', '8d335e5b-a6a6-476c-a308-ba03a9e0e85b', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '2027-03-13', false, '2027-03-13', '08:00:00', '2027-03-13', '11:00:00', 'America/Chicago', '2027-03-13 14:00:00+00', '2027-03-13 17:00:00+00', false, false, 3, NULL, false, NULL, NULL, NULL);
INSERT INTO public.bookmarks (user_id, occurrence_id) VALUES
	('8c0852ad-d390-473d-b449-95f6fc445290', '0eaf257f-f441-4992-98c2-cc4135921c26');
INSERT INTO public.follows (user_id, calendar_id) VALUES
	('3a4d6b63-3b8d-4668-9df3-bd4d62477b11', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6'),
	('8c0852ad-d390-473d-b449-95f6fc445290', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6');
INSERT INTO public.memberships (calendar_id, user_id, status, joined_at, note, requested_at, is_invited, decline_reason, rejected_at, is_blocked) VALUES
	('4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '3a4d6b63-3b8d-4668-9df3-bd4d62477b11', 'active', '2027-03-01 18:00:00+00', '', NULL, false, NULL, NULL, false),
	('4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '8c0852ad-d390-473d-b449-95f6fc445290', 'active', '2027-03-01 18:00:00+00', '', NULL, false, NULL, NULL, false);
INSERT INTO public.roles (id, calendar_id, name, preset, permissions, version, is_default) VALUES
	('829bbbe7-0c5b-4672-ad0f-dbaedda9bf33', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Advisor', 'advisor', '{editEvents,reviewSuggestions,reviewRequests,manageMembers,recordHours}', 1, false),
	('db8922b8-6d24-4549-a475-37e319fbe2b5', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Officer', 'officer', '{editEvents,reviewSuggestions}', 1, false),
	('3dd950a0-d9b4-4b28-98f4-512d3334dce3', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Scribe', 'scribe', '{editEvents,recordHours}', 1, false),
	('5d5802df-fce8-4302-9585-8ff6ad83235e', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Service hours lead', 'serviceLead', '{recordHours}', 1, false),
	('086f834b-7c0e-45a3-832e-efd9e948a379', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Member', 'member', '{}', 1, true);
INSERT INTO public.offices (id, calendar_id, title, role_id, sort_order, is_continuing) VALUES
	('86e35af2-0cbb-4deb-aa56-cf3fe7cb7bc8', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Master Councilor', NULL, 1, false),
	('a27f9241-193e-4312-be42-a223d1f2dd41', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Senior Councilor', NULL, 2, false),
	('04342afc-1c5f-43c5-b7c4-bd6814c148c0', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Junior Councilor', NULL, 3, false),
	('033aec01-65f9-43e2-8f0d-e22a371785b3', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Scribe', NULL, 4, false),
	('089bfbc1-f032-40b6-9087-afd825f0089c', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Treasurer', NULL, 5, false),
	('ad781e60-e677-43f9-a7cc-2e91e783b324', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Senior Deacon', NULL, 6, false),
	('7628382b-39c4-4bf2-833a-5c046801059a', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Junior Deacon', NULL, 7, false),
	('5c29fb5a-2925-4bc3-82ca-e3af01ac1e76', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Chaplain', NULL, 8, false),
	('3e1268c5-9f5d-4731-a04a-6cdab6b9a771', '4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', 'Marshal', NULL, 9, false);
INSERT INTO public.membership_roles (calendar_id, user_id, role_id) VALUES
	('4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '3a4d6b63-3b8d-4668-9df3-bd4d62477b11', '829bbbe7-0c5b-4672-ad0f-dbaedda9bf33'),
	('4b3ab3cd-f39f-48f2-bac7-e6ac913cc6e6', '8c0852ad-d390-473d-b449-95f6fc445290', '086f834b-7c0e-45a3-832e-efd9e948a379');
INSERT INTO public.rsvps (occurrence_id, user_id, answer, guest_count) VALUES
	('0eaf257f-f441-4992-98c2-cc4135921c26', '8c0852ad-d390-473d-b449-95f6fc445290', 'going', 2);
alter table rsvps enable trigger update_going_count;
