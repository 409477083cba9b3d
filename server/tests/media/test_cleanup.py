from datetime import timedelta

from sqlalchemy import select

from tests.support.uploads import upload_file, upload_photo
from tongban.media.jobs import delete_unused_media
from tongban.media.models import Media


async def test_unattached_upload_is_kept_for_7_days(uploader_client, clock, job_context):
    key = await upload_file(uploader_client)
    clock.advance_time(timedelta(days=7, seconds=-1))

    await delete_unused_media(job_context)

    assert (await uploader_client.get(f"/media/{key}")).status_code == 200


async def test_unattached_upload_is_deleted_after_7_days(
    uploader_client, clock, job_context, media_storage, db_session
):
    await upload_photo(uploader_client)
    clock.advance_time(timedelta(days=7))

    await delete_unused_media(job_context)

    assert media_storage.files == {}
    assert await db_session.scalar(select(Media.key)) is None


async def test_attached_file_never_expires(
    uploader_client, post_task_with_keys, clock, job_context
):
    key = await upload_file(uploader_client)
    await post_task_with_keys([key])
    clock.advance_time(timedelta(days=365))

    await delete_unused_media(job_context)

    assert (await uploader_client.get(f"/media/{key}")).status_code == 200


async def test_file_of_a_deleted_task_gets_404_before_the_job_runs(
    uploader_client, post_task_with_keys
):
    key = await upload_file(uploader_client)
    task = (await post_task_with_keys([key])).json()

    await uploader_client.delete(f"/tasks/{task['id']}")

    assert (await uploader_client.get(f"/media/{key}")).status_code == 404


async def test_removed_attachment_is_deleted(
    uploader_client, post_task_with_keys, job_context, media_storage
):
    kept_key = await upload_file(uploader_client)
    task = (await post_task_with_keys([kept_key, await upload_file(uploader_client)])).json()
    await uploader_client.patch(f"/tasks/{task['id']}", json={"attachmentKeys": [kept_key]})

    await delete_unused_media(job_context)

    assert list(media_storage.files) == [kept_key]


async def test_files_of_a_deleted_project_are_deleted(
    uploader, uploader_client, create_project, job_context, media_storage
):
    project = await create_project(manager=uploader)
    body = {
        "title": "Review",
        "projectId": str(project.id),
        "assigneeId": str(uploader.id),
        "attachmentKeys": [await upload_photo(uploader_client)],
    }
    await uploader_client.post("/tasks", json=body)
    await uploader_client.delete(f"/projects/{project.id}")

    await delete_unused_media(job_context)

    assert media_storage.files == {}
